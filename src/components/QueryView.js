import ErrorState from './ErrorState';
import LoadingView from './LoadingView';
import SkeletonRows from './SkeletonRows';

/**
 * Renders `children(data)` for an RTK Query result, or its loading or error
 * state. Data stays in place during a refresh and after a failed one.
 */
const QueryView = ({
  query,
  subject,
  skeleton = <SkeletonRows />,
  children,
}) => {
  const { currentData, error, isFetching, refetch } = query;

  if (currentData) {
    return children(currentData);
  }
  if (error && !isFetching) {
    return <ErrorState error={error} subject={subject} onRetry={refetch} />;
  }
  return <LoadingView>{skeleton}</LoadingView>;
};

export default QueryView;
