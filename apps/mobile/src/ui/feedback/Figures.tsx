import type { ReactNode } from 'react';

import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Stack';
import { Text } from '../Text';

const MAX_LABEL_FONT_SCALE = 1.3;

/** A card with a few numbers side by side. */
export function Figures({ figures }: { figures: { value: number; label: string }[] }): ReactNode {
  return (
    <Card>
      <Row align="flex-start">
        {figures.map(({ value, label }) => (
          <Column key={label} fills align="center">
            <Text variant="title" color="primary">
              {value}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
