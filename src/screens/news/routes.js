import ArticleScreen from './ArticleScreen';
import NewsFeedScreen from './NewsFeedScreen';

export const routes = [
  { name: 'NewsFeed', component: NewsFeedScreen },
  { name: 'Article', component: ArticleScreen },
];
