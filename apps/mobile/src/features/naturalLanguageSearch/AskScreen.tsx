import { MAX_PARSE_TEXT_LENGTH } from '@word-finder/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { QueryInput } from '../../database/queries';
import type { ScreenProps } from '../../navigation/routes';
import { useIsSubscriber } from '../../state/entitlement';
import { useAppLanguage } from '../../state/useAppLanguage';
import { IconButton } from '../../ui/controls/IconButton';
import { TextField } from '../../ui/controls/TextField';
import { Notice } from '../../ui/feedback/Notice';
import { PinnedArea } from '../../ui/layout/PinnedArea';
import { Screen } from '../../ui/layout/Screen';
import { FilteredWords } from '../../widgets/filters/FilteredWords';
import { SearchResults } from '../../widgets/results/SearchResults';
import { MicButton } from '../../widgets/voice/MicButton';
import { AskExamples } from './AskExamples';
import { AskFilters } from './AskFilters';
import { AskLocked } from './AskLocked';
import { RequestStatus } from './RequestStatus';
import { useAsk } from './useAsk';

function UnlockedAsk({ initialInput }: { initialInput?: QueryInput }): ReactNode {
  const { t } = useTranslation();
  const appLanguage = useAppLanguage();
  const ask = useAsk(initialInput);

  function submitText(text: string): void {
    Keyboard.dismiss();
    ask.submitText(text);
  }

  return (
    <Screen>
      <PinnedArea>
        <TextField
          content="prose"
          label={t('ask.request')}
          placeholder={t('ask.placeholder')}
          value={ask.text}
          multiline
          returnKeyType="search"
          actions={
            ask.text === '' ? (
              <MicButton field="prose" language={appLanguage} onText={submitText} />
            ) : (
              <IconButton
                variant="primary"
                icon={ArrowUp}
                label={t('ask.submit')}
                isDisabled={ask.isTooLong}
                onPress={() => submitText(ask.text)}
              />
            )
          }
          onChangeText={ask.setText}
          onSubmitEditing={() => submitText(ask.text)}
        />
        {ask.isTooLong && <Notice message={t('ask.tooLong', { limit: MAX_PARSE_TEXT_LENGTH })} />}
        {ask.requestState === null && <AskFilters ask={ask} />}
      </PinnedArea>
      {ask.requestState === null ? (
        <SearchResults search={ask.search} idleState={<AskExamples onSelect={submitText} />}>
          {(result) => (
            <FilteredWords result={result} onRemoveFilter={ask.filterList.removeFilter} />
          )}
        </SearchResults>
      ) : (
        <RequestStatus
          state={ask.requestState}
          onRetry={() => submitText(ask.text)}
          onDismiss={ask.cancelRequest}
        />
      )}
    </Screen>
  );
}

export function AskScreen({ route }: ScreenProps<'ask'>): ReactNode {
  return useIsSubscriber() ? <UnlockedAsk initialInput={route.params} /> : <AskLocked />;
}
