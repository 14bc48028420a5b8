/** The header's shield: report, block or unblock a player, in one sheet that changes its page. */
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/hooks';
import { TOPICS_OF_A_BLOCK, useBlock } from '../../hooks/useBlock';
import { useReportDraft } from '../../hooks/useReportDraft';
import { Button, ErrorNotice, IconButton, LinkRow, RowGroup, Sheet, Text } from '../ui';
import { IconBullet } from './IconBullet';
import { ReportFields } from './ReportFields';
import { ReportFooter } from './ReportFooter';
import { SafetyOutcome } from './SafetyOutcome';

interface Props {
  player: { id: string; displayName: string };
  /** The chat that a report is about. */
  matchId?: string;
  /** Called when the sheet closes after a block. */
  onBlocked?: () => void;
}

type Step = 'menu' | 'report' | 'block' | 'unblock' | 'done';

export function SafetyMenu({ player, matchId, onBlocked }: Props): ReactNode {
  const { t } = useTranslation('safety');
  const [visible, setVisible] = useState(false);
  const [step, setStep] = useState<Step>('menu');
  const [outcome, setOutcome] = useState({ reported: false, blocked: false });
  const draft = useReportDraft();
  const block = useBlock(player.id, { watch: visible });
  const report = useApiMutation('POST /players/:id/report', { changes: TOPICS_OF_A_BLOCK });
  const name = player.displayName;

  function open(): void {
    block.clearError();
    report.reset();
    setStep('menu');
    setVisible(true);
  }

  function close(): void {
    setVisible(false);
    if (step === 'done' && outcome.blocked) onBlocked?.();
  }

  function finish(done: typeof outcome): void {
    if (done.reported) draft.clear();
    setOutcome(done);
    setStep('done');
  }

  function sendReport(): void {
    draft.submit((complaint) =>
      report.mutate(
        { params: { id: player.id }, body: { ...complaint, matchId } },
        { onSuccess: () => finish({ reported: true, blocked: complaint.block }) },
      ),
    );
  }

  function openMatch(): void {
    close();
    router.navigate(`/match/${block.nextMatch?.id}`);
  }

  const confirmation = (action: 'block' | 'unblock', onSuccess: () => void): ReactNode => (
    <>
      <ErrorNotice error={block.error} />
      <Button
        writes
        variant={action === 'block' ? 'danger' : 'brand'}
        label={t(`${action}`)}
        busy={block.busy}
        onPress={() => block.set(action === 'block', onSuccess)}
      />
    </>
  );

  const pages: Record<Step, { title: string; children: ReactNode; footer?: ReactNode }> = {
    menu: {
      title: t('menuTitle'),
      children: (
        <>
          <RowGroup>
            <LinkRow
              icon="ban"
              title={t(block.blocked ? 'unblock' : 'block')}
              help={block.blocked ? undefined : t('blockHelp')}
              onPress={() => setStep(block.blocked ? 'unblock' : 'block')}
            />
            <LinkRow
              icon="flag"
              title={t('report')}
              help={t('reportHelp')}
              onPress={() => setStep('report')}
            />
          </RowGroup>
          <Text variant="caption" color="muted">
            {t('discreet')} {t('emergency')}
          </Text>
        </>
      ),
    },
    report: {
      title: t('reportTitle', { name }),
      children: <ReportFields draft={draft} offerBlock={!block.blocked} />,
      footer: (
        <ReportFooter
          draft={draft}
          error={report.error}
          label={t('send')}
          busy={report.isPending}
          onPress={sendReport}
        />
      ),
    },
    block: {
      title: t('blockTitle', { name }),
      children: (
        <>
          <IconBullet icon="eye-off" text={t('effects.hidden')} />
          <IconBullet icon="chatbubbles" text={t('effects.silent')} />
          <IconBullet icon="close-circle" text={t('effects.closed')} />
          <IconBullet icon="lock-closed" text={t('effects.untold')} />
        </>
      ),
      footer: confirmation('block', () => finish({ reported: false, blocked: true })),
    },
    unblock: {
      title: t('unblockTitle', { name }),
      children: <Text color="second">{t('unblockHelp')}</Text>,
      footer: confirmation('unblock', close),
    },
    done: {
      title: t(outcome.reported ? 'reported' : 'blocked'),
      children: (
        <SafetyOutcome
          name={name}
          {...outcome}
          standingMatch={block.nextMatch && { ...block.nextMatch, open: openMatch }}
        />
      ),
      footer: <Button variant="soft" label={t('done', { ns: 'common' })} onPress={close} />,
    },
  };

  return (
    <>
      <IconButton icon="shield-outline" color="onBar" label={t('menu', { name })} onPress={open} />
      <Sheet visible={visible} onClose={close} {...pages[step]} />
    </>
  );
}
