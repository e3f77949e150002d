import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '../layout/Section';
import { SPACING } from '../theme/tokens';
import { RowGroup } from './RowGroup';

/** A titled `RowGroup`, spaced for a screen that consists of several. */
export function RowSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Section title={title}>
        <RowGroup>{children}</RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.sm } });
