export { BreakEvenChart } from './BreakEvenChart';
export { ChartLegend, LegendSwatch } from './ChartLegend';
export { NetWorthChart } from './NetWorthChart';
export { RetirementAgeGrid } from './RetirementAgeGrid';
export { Sparkline } from './Sparkline';
export { StackedBarChart } from './StackedBarChart';
