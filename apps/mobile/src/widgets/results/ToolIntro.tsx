import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDictionary } from '../../state/dictionaries';
import { Chip } from '../../ui/controls/Chip';
import { ChipGroup } from '../../ui/controls/ChipGroup';
import { StateView } from '../../ui/feedback/StateView';
import { TileArt } from '../TileArt';
import { EXAMPLE_INPUTS, type ExampleTool } from './exampleInputs';

interface ToolIntroProps {
  tool: ExampleTool;
  onSelectExample(text: string): void;
}

/** The first-use state of a tool, with examples in the active dictionary's language. */
export function ToolIntro({ tool, onSelectExample }: ToolIntroProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  // The cells of a seven-letter puzzle are its illustration.
  const hasArt = tool !== 'honeycomb' && tool !== 'pangram';

  return (
    <StateView
      art={hasArt && <TileArt text={t(`intro.${tool}.tiles`)} />}
      title={t(`intro.${tool}.title`)}
      message={t(`intro.${tool}.message`)}
    >
      <ChipGroup layout="center">
        {EXAMPLE_INPUTS[tool][language].map((example) => (
          <Chip
            key={example}
            isTonal
            label={t('common.tryExample', { example })}
            onPress={() => onSelectExample(example)}
          />
        ))}
      </ChipGroup>
    </StateView>
  );
}
