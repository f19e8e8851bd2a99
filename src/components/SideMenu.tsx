import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../config/theme';
import type { ScreenName } from '../types/navigation';
import type { MenuSection } from '../types/screenDefinition';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Logo from './Logo';
import Overlay from './Overlay';
import SideMenuRow from './SideMenuRow';
import Touchable from './Touchable';

export interface SideMenuProps {
  isVisible: boolean;
  subtitle: string;
  sections: readonly MenuSection[];
  currentScreen: string | undefined;
  onSelect(name: ScreenName): void;
  onClose(): void;
  onHidden(): void;
}

export default function SideMenu({
  isVisible,
  subtitle,
  sections,
  currentScreen,
  onSelect,
  onClose,
  onHidden,
}: SideMenuProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      isVisible={isVisible}
      label="Menu"
      placement="right"
      onClose={onClose}
      onHidden={onHidden}
    >
      <View style={[styles.menu, { paddingTop: insets.top }]}>
        <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          <Column gap="xs" style={styles.header}>
            <Logo size={72} />
            <AppText variant="figure" color={colors.onBrand} isCentered>
              Wardtally
            </AppText>
            <AppText color={colors.onBrandMuted} isCentered>
              {subtitle}
            </AppText>
            <Touchable
              aria-label="Close menu"
              onPress={onClose}
              style={styles.closeButton}
            >
              <Icon name="close" color={colors.onBrand} />
            </Touchable>
          </Column>
          <Column gap="lg" style={styles.sections}>
            {sections.map(({ title, links }) => (
              <Column key={links[0].name} gap="sm">
                {title ? (
                  <AppText
                    variant="badge"
                    color={colors.onBrandMuted}
                    role="heading"
                    style={styles.sectionTitle}
                  >
                    {title}
                  </AppText>
                ) : null}
                {links.map(link => (
                  <SideMenuRow
                    key={link.name}
                    link={link}
                    isCurrent={link.name === currentScreen}
                    onPress={() => onSelect(link.name)}
                  />
                ))}
              </Column>
            ))}
          </Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  menu: {
    flex: 1,
    width: '86%',
    maxWidth: 360,
    borderTopLeftRadius: radii.menu,
    borderBottomLeftRadius: radii.menu,
    overflow: 'hidden',
    backgroundColor: colors.menu,
  },
  header: {
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.onBrandFill,
  },
  closeButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sections: { padding: spacing.md },
  sectionTitle: { paddingHorizontal: spacing.md },
});
