import type { MandateAgreement } from '@tandem/core';
import type { ReactElement } from 'react';
import { Card, Column, Text } from '../../ui';

export function AgreementText({ sections }: Pick<MandateAgreement, 'sections'>): ReactElement {
  return (
    <Card gap="lg">
      {sections.map(({ heading, body }) => (
        <Column key={heading} gap="xs">
          <Text role="heading" variant="bodyStrong">
            {heading}
          </Text>
          <Text variant="secondary">{body}</Text>
        </Column>
      ))}
    </Card>
  );
}
