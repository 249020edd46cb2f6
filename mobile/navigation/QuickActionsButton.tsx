import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

/** The plus button beside the tabs, with its sheet. */
export function QuickActionsButton(): ReactNode {
  const colors = useThemeColors();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const actions: SheetAction[] = [
    {
      icon: 'play',
      title: 'Start workout',
      subtitle: 'See your effort live',
      onPress: () => navigation.navigate('StartWorkout'),
    },
    {
      icon: 'create',
      iconColor: 'zone1Text',
      title: 'Log a workout',
      subtitle: 'Add one you’ve already done',
      onPress: () => navigation.navigate('ManualLog'),
    },
    {
      icon: 'chatbubble-ellipses',
      iconColor: 'zone4Text',
      title: 'New post',
      subtitle: 'Share a photo, an update or a question',
      onPress: () => navigation.navigate('Composer'),
    },
    {
      icon: 'clipboard',
      iconColor: 'violetText',
      title: 'Plans',
      subtitle: 'Train to a target effort',
      onPress: () => navigation.navigate('Plans'),
    },
  ];

  return (
    <>
      <Pressable
        aria-label="Quick actions"
        onPress={() => setIsOpen(true)}
        className="rounded-full"
        style={FLOATING_SHADOW}>
        <LinearGradient
          colors={[colors.primary, colors.zone3]}
          locations={[0.35, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={{
            width: 64,
            height: 64,
            borderRadius: 32,
            alignItems: 'center',
            justifyContent: 'center',
          }}>
          <Icon name="add" size={30} color="onPrimary" />
        </LinearGradient>
      </Pressable>
      <ActionSheet
        title="What’s next?"
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
