import SeasonalAnalysisScreen from './SeasonalAnalysisScreen';

export const routes = [
  { name: 'SeasonalAnalysis', component: SeasonalAnalysisScreen },
];
