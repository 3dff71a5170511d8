import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListCommoditiesQuery } from '../../store/endpoints/commodities';
import IconButton from '../IconButton';
import NotEntitledState from '../NotEntitledState';
import QueryView from '../QueryView';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import SkeletonCard from '../SkeletonCard';
import MethodSheet from './MethodSheet';

/**
 * The header, method sheet and access check of a tool. Renders `children` only
 * if `tool`, a result of `useTool`, is entitled and has a commodity.
 */
const ToolScreen = ({ tool, namespace, subtitle, methodIcons, children }) => {
  const { t } = useTranslation(namespace);
  const navigation = useNavigation();
  const commoditiesQuery = useListCommoditiesQuery();
  const [isMethodVisible, setIsMethodVisible] = useState(false);

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={tool.isEntitled && subtitle}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="information-outline"
            label={t('tools:method')}
            onPress={() => setIsMethodVisible(true)}
          />
        }
      />
      {tool.isEntitled ? (
        <QueryView
          query={commoditiesQuery}
          subject={t('tools:commoditiesSubject')}
          skeleton={
            <>
              <SkeletonCard />
              <SkeletonCard chartHeight={220} />
            </>
          }
        >
          {() => (tool.commodity ? children : <NotEntitledState />)}
        </QueryView>
      ) : (
        <NotEntitledState />
      )}
      <MethodSheet
        namespace={namespace}
        topicIcons={methodIcons}
        isVisible={isMethodVisible}
        onClose={() => setIsMethodVisible(false)}
      />
    </Screen>
  );
};

export default ToolScreen;
