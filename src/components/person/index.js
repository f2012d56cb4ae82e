export { createDisclaimerSchema, Disclaimer } from './Disclaimer';
export { IdentityFields, RetirementFields, SalaryField } from './personFields';
export { RetirementAgeCard } from './RetirementAgeCard';
export { SocialSecurityFields } from './SocialSecurityFields';
