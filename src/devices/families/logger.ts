import {strings} from 'strings';
import type {Family} from './family';

export const logger: Family = {
  id: 'logger',
  label: strings.devices.families.logger,
  icon: 'chart-timeline-variant',
  useCase: 'coldChain',
  mainUnits: ['°C', '°F', 'K'],
};
