import { failures } from './failure-scenario';
import { reviewScenarios } from './review-scenarios';
import { store } from './store-scenario';
import { tabScenarios } from './tab-scenarios';

export const allScenarios = [...reviewScenarios, ...tabScenarios, store, failures];
