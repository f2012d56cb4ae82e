import californiaData from '../../data/states/CA.json';
import georgiaData from '../../data/states/GA.json';
import illinoisData from '../../data/states/IL.json';
import massachusettsData from '../../data/states/MA.json';
import northCarolinaData from '../../data/states/NC.json';
import newJerseyData from '../../data/states/NJ.json';
import newYorkData from '../../data/states/NY.json';
import pennsylvaniaData from '../../data/states/PA.json';
import virginiaData from '../../data/states/VA.json';
import { calculateCaliforniaTax } from './california';
import { calculateGeorgiaTax } from './georgia';
import { calculateIllinoisTax } from './illinois';
import { calculateMassachusettsTax } from './massachusetts';
import { calculateNewJerseyTax } from './newJersey';
import { calculateNewYorkTax } from './newYork';
import { calculateNorthCarolinaTax } from './northCarolina';
import { calculatePennsylvaniaTax } from './pennsylvania';
import { calculateVirginiaTax } from './virginia';

/**
 * The modeled states that tax income. `calculateTax(rules, taxReturn, recorder)` returns dollars.
 * `taxReturn` is `{ income, summary, stateIncome, adjustedGrossIncome }`, in which `stateIncome`
 * already excludes Social Security and deductible contributions, and the AGI is the federal one.
 */
export const TAXING_STATES = new Map([
  ['CA', { data: californiaData, calculateTax: calculateCaliforniaTax }],
  ['GA', { data: georgiaData, calculateTax: calculateGeorgiaTax }],
  ['IL', { data: illinoisData, calculateTax: calculateIllinoisTax }],
  ['MA', { data: massachusettsData, calculateTax: calculateMassachusettsTax }],
  ['NC', { data: northCarolinaData, calculateTax: calculateNorthCarolinaTax }],
  ['NJ', { data: newJerseyData, calculateTax: calculateNewJerseyTax }],
  ['NY', { data: newYorkData, calculateTax: calculateNewYorkTax }],
  ['PA', { data: pennsylvaniaData, calculateTax: calculatePennsylvaniaTax }],
  ['VA', { data: virginiaData, calculateTax: calculateVirginiaTax }],
]);
