import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import accounts from './en/accounts.json';
import answers from './en/answers.json';
import auth from './en/auth.json';
import cashFlows from './en/cashFlows.json';
import charts from './en/charts.json';
import common from './en/common.json';
import dashboard from './en/dashboard.json';
import decisions from './en/decisions.json';
import explanations from './en/explanations.json';
import faq from './en/faq.json';
import forms from './en/forms.json';
import onboarding from './en/onboarding.json';
import partner from './en/partner.json';
import scenarios from './en/scenarios.json';
import settings from './en/settings.json';
import socialSecurity from './en/socialSecurity.json';
import sync from './en/sync.json';
import taxSteps from './en/taxSteps.json';
import tools from './en/tools.json';
import userData from './en/userData.json';
import withdrawals from './en/withdrawals.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text, and skipOnVariables keeps them from being parsed.
  interpolation: { escapeValue: false, skipOnVariables: true },
  resources: {
    en: {
      accounts,
      answers,
      auth,
      cashFlows,
      charts,
      common,
      dashboard,
      decisions,
      explanations,
      faq,
      forms,
      onboarding,
      partner,
      scenarios,
      settings,
      socialSecurity,
      sync,
      taxSteps,
      tools,
      userData,
      withdrawals,
    },
  },
});
