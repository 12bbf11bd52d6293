import { RISK_ANSWERS } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, RadioGroup, Row, Text, TextLink, useAnnouncement } from '../../ui';
import type { Answers } from './allocationDraft';

const QUESTIONS = ['horizon', 'lossReaction', 'priority', 'experience'] as const;
const ANSWERS_BY_QUESTION = { horizon: ['under3', 'from3', 'from5', 'from10', 'from15'], ...RISK_ANSWERS } as const;

interface RiskQuestionsProps {
  answers: Partial<Answers>;
  onChange: (answers: Partial<Answers>) => void;
}

/** Asks the first question that has no answer. */
export function RiskQuestions({ answers, onChange }: RiskQuestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const questionIndex = QUESTIONS.findIndex((name) => answers[name] === undefined);
  const question = QUESTIONS[questionIndex];
  const previousQuestion = QUESTIONS[questionIndex - 1];
  const questionText = question && t(`investments.questions.${question}`);
  useAnnouncement(questionText);
  if (!question || !questionText) {
    return null;
  }

  return (
    <>
      <Column gap="xxs">
        <Text variant="secondary">
          {t('investments.questionOf', { current: questionIndex + 1, total: QUESTIONS.length })}
        </Text>
        <Text variant="sectionTitle">{questionText}</Text>
      </Column>
      <RadioGroup
        label={questionText}
        options={ANSWERS_BY_QUESTION[question].map((value) => ({ value, label: t(`investments.answers.${value}`) }))}
        value={undefined}
        onChange={(answer) => onChange({ ...answers, [question]: answer })}
      />
      {previousQuestion && (
        <Row>
          <TextLink
            label={t('investments.previousQuestion')}
            onPress={() => onChange({ ...answers, [previousQuestion]: undefined })}
          />
        </Row>
      )}
    </>
  );
}
