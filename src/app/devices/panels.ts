import {ColdChainPanel} from 'coldChain/ui';
import type {Family} from 'devices';
import type {ComponentType} from 'react';
import {TankPanel} from 'tanks/ui';

type Panel = ComponentType<{serial: string}>;

/** What Device Detail leads with, for the use case that a family names. A tank unit's probe may have a profile too. */
const PANELS: Record<NonNullable<Family['useCase']>, Panel[]> = {
  coldChain: [ColdChainPanel],
  tank: [TankPanel, ColdChainPanel],
};

export const panelsOf = ({useCase}: Family) => (useCase ? PANELS[useCase] : []);
