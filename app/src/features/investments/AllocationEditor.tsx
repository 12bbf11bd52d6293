import type { Fund } from '@tandem/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { Banner, getFundColor, RowGroup, SegmentedControl, Stepper, Text } from '../../ui';
import { findProfile, getAllocatedPct, getDraftAllocation, type AllocationDraft } from './allocationDraft';
import { FundRow } from './FundRow';
import { RiskQuestions } from './RiskQuestions';

const MODES = ['guided', 'custom'] as const;

interface AllocationEditorProps {
  funds: Fund[];
  draft: AllocationDraft;
  onChange: (draft: AllocationDraft) => void;
}

export function AllocationEditor({ funds, draft, onChange }: AllocationEditorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatPercent } = useFormat();
  const allocation = getDraftAllocation(draft, funds);
  const isGuided = draft.mode === 'guided';
  const profile = isGuided ? findProfile(draft.answers) : undefined;

  function changeMode(mode: AllocationDraft['mode']): void {
    // A proposal becomes the starting point of the member's own mix.
    onChange({ ...draft, mode, customAllocation: profile ? allocation : draft.customAllocation });
  }

  function changePct({ id }: Fund, pct: number): void {
    onChange({
      ...draft,
      customAllocation: [...allocation.filter(({ fundId }) => fundId !== id), { fundId: id, pct }],
    });
  }

  function renderFund(fund: Fund, index: number): ReactElement | null {
    const pct = getAllocatedPct(allocation, fund);
    if (isGuided && pct === 0) {
      return null;
    }
    return (
      <FundRow key={fund.id} fund={fund} color={getFundColor(index)}>
        {isGuided ? (
          <Text variant="bodyStrong">{formatPercent(pct)}</Text>
        ) : (
          <Stepper label={fund.name[language]} valuePct={pct} onChange={(newPct) => changePct(fund, newPct)} />
        )}
      </FundRow>
    );
  }

  return (
    <>
      <SegmentedControl
        label={t('investments.mode')}
        options={MODES.map((value) => ({ value, label: t(`investments.modes.${value}`) }))}
        value={draft.mode}
        onChange={changeMode}
      />
      {isGuided && <RiskQuestions answers={draft.answers} onChange={(answers) => onChange({ ...draft, answers })} />}
      {profile && (
        <Banner
          tone="savings"
          icon={Sparkles}
          lead={t(`investments.profiles.${profile}.name`)}
          message={t(`investments.profiles.${profile}.description`)}
          action={{ label: t('investments.answerAgain'), onPress: () => onChange({ ...draft, answers: {} }) }}
        />
      )}
      <RowGroup>{funds.map(renderFund)}</RowGroup>
      {(!isGuided || profile) && <Text variant="caption">{t('investments.returnsNote')}</Text>}
    </>
  );
}
