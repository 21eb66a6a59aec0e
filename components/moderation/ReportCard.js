import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { REPORT_REASONS, REPORT_TARGET_NOUNS } from '../../constants/reports';
import { useCanWrite } from '../../hooks/useAccount';
import { useUser } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { formatAge } from '../../utils/dates';
import Button from '../Button';
import Card from '../Card';
import MemberActionRow from '../safety/MemberActionRow';
import Tag from '../Tag';
import Text from '../Text';
import ReinstateButton from './ReinstateButton';
import ReportActions from './ReportActions';
import ReportedContent from './ReportedContent';

function SuspendButton({ user }) {
  const canWrite = useCanWrite();
  const openScreen = useOpenScreen();
  return (
    <Button
      title="Suspend"
      label={`Suspend @${user.handle}`}
      variant="secondary"
      size="pill"
      isDisabled={!canWrite}
      onPress={() => openScreen('SuspendMember', { userId: user.id })}
    />
  );
}

function ReportCard({ report }) {
  const { targetType, targetAuthorId, authorStatus, reason, details, createdAt } = report;
  const reporter = useUser(report.reporterId);
  const reporterName = reporter?.handle ? `@${reporter.handle}` : 'deleted user';
  const AuthorButton = authorStatus === 'suspended' ? ReinstateButton : SuspendButton;
  return (
    <Card testID={`report-${report.id}`} style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="overline" color="textSecondary">
          {`Reported ${REPORT_TARGET_NOUNS[targetType]}`}
        </Text>
        <Tag icon="flag-outline" title={REPORT_REASONS[reason].title} />
      </View>
      {targetAuthorId && (
        <MemberActionRow
          userId={targetAuthorId}
          renderAction={(user) => <AuthorButton user={user} />}
        />
      )}
      <ReportedContent snapshot={report.contentSnapshot} targetType={targetType} />
      <View style={styles.reporter}>
        <Text variant="metadata" color="textSecondary">
          {`Reported by ${reporterName} · ${formatAge(createdAt)}`}
        </Text>
        {Boolean(details) && <Text>{details}</Text>}
      </View>
      <ReportActions report={report} />
    </Card>
  );
}

export default memo(ReportCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  reporter: { gap: 2 },
});
