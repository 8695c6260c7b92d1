import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AD_MODES, BILLING_MODES, SAMPLE_NAMES, SCENARIOS, type DevOptions } from './dev-options';
import { OptionGroup } from './option-group';

interface DevMenuProps {
  options: DevOptions;
  onSelectBilling: (mode: DevOptions['billing']) => void;
  onRestart: (changes: Partial<DevOptions>) => void;
  onReinstall: () => void;
}

/** A drawer that takes its own space under the app, so that it covers none of the app's controls. */
export function DevMenu({
  options,
  onSelectBilling,
  onRestart,
  onReinstall,
}: DevMenuProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={[styles.drawer, { paddingBottom: bottom }]}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <Text variant="overline" color="textMuted">
          Developer menu
        </Text>
        <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} size={14} />
      </Pressable>
      {isOpen && (
        <ScrollView contentContainerStyle={styles.content}>
          <OptionGroup
            title="Billing"
            values={BILLING_MODES}
            selectedValue={options.billing}
            onSelect={onSelectBilling}
          />
          <OptionGroup
            title="Ads"
            values={AD_MODES}
            selectedValue={options.ads}
            onSelect={(ads) => onRestart({ ads })}
          />
          <OptionGroup
            title="Replace progress with a sample"
            values={SAMPLE_NAMES}
            onSelect={(sample) => onRestart({ sample })}
          />
          <OptionGroup
            title="Scenario"
            values={SCENARIOS}
            selectedValue={options.scenario}
            onSelect={(scenario) => onRestart({ scenario })}
          />
          <Button label="Simulate a reinstall" variant="destructive" onPress={onReinstall} />
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  drawer: {
    maxHeight: '50%',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  toggle: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.smallGap,
    padding: SPACING.screenMargin,
    paddingTop: 0,
  },
}));
