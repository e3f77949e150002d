import { screen, waitFor } from '@testing-library/react-native';

/** Waits until the result list shows exactly `expectedWords`, in that order. */
export async function expectListedWords(expectedWords: string[]) {
  await waitFor(() => {
    const rows = screen.queryAllByLabelText(/^\p{Lu}+, .*\d+ points?/u);
    expect(rows.map((row) => row.props.accessibilityLabel.split(',')[0])).toEqual(expectedWords);
  });
}
