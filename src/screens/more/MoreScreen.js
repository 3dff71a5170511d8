import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionLabel from '../../components/SectionLabel';
import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useCurrentUser } from '../../hooks/useSession';
import { useServices } from '../../services/ServicesContext';
import { refreshContent } from '../../store/refreshContent';
import { spacing } from '../../theme';
import AccessRow from './AccessRow';
import DeletionRow from './DeletionRow';
import DisclaimerRow from './DisclaimerRow';
import ProfileHeader from './ProfileHeader';
import SettingsCard from './SettingsCard';
import ToolRow from './ToolRow';
import { TOOLS } from './tools';

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <SectionLabel>{title}</SectionLabel>
    {children}
  </View>
);

const MoreScreen = ({ navigation }) => {
  const { t } = useTranslation('more');
  const { config } = useServices();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const confirmSignOut = useConfirmSignOut();
  const refreshControl = useRefreshControl(() => dispatch(refreshContent()));
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <ProfileHeader user={user} />
      <ScreenScrollView ref={scrollViewRef} refreshControl={refreshControl}>
        <Section title={t('sections.tools')}>
          <ListCard>
            {TOOLS.map(tool => (
              <ToolRow
                key={tool.entitlement}
                tool={tool}
                onPress={() => navigation.navigate(tool.routeName)}
              />
            ))}
          </ListCard>
        </Section>
        <Section title={t('sections.settings')}>
          <SettingsCard />
        </Section>
        <Section title={t('sections.account')}>
          <ListCard>
            <AccessRow entitlements={user.entitlements} />
            <ListRow
              icon="email-outline"
              title={t('email')}
              subtitle={user.email}
            />
          </ListCard>
        </Section>
        <Section title={t('sections.privacy')}>
          <ListCard>
            <DisclaimerRow />
            <DeletionRow requestedAt={user.deletionRequestedAt} />
          </ListCard>
        </Section>
        <Button
          variant="destructiveTint"
          label={t('common:actions.signOut')}
          onPress={confirmSignOut}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('version', { version: config.appVersion })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
};

export default MoreScreen;

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
