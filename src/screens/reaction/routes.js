import ReactionLabScreen from './ReactionLabScreen';

export const routes = [{ name: 'ReactionLab', component: ReactionLabScreen }];
