export const TOOLS = [
  {
    entitlement: 'reaction_lab',
    routeName: 'ReactionLab',
    icon: 'flask-outline',
  },
  {
    entitlement: 'seasonal',
    routeName: 'SeasonalAnalysis',
    icon: 'calendar-sync-outline',
  },
];
