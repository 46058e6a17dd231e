import {strings} from 'strings';
import type {Family} from './family';

export const tank: Family = {
  id: 'tank',
  label: strings.devices.families.tank,
  icon: 'water',
  useCase: 'tank',
  mainUnits: [
    '%',
    'L',
    'm³',
    'kL',
    'US gal',
    'imp gal',
    'gal',
    'cm',
    'mm',
    'm',
    'in',
    'ft',
  ],
};
