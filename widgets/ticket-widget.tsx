import { HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetContent } from '@/domain/system/widget-timeline';

/** Compiled to a string, so it can use only its parameters and the @expo/ui imports. */
export function renderTicketWidget(
  content: WidgetContent,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  const isOnLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const homeScreenColor = environment.colorScheme === 'dark' ? '#111827' : '#F0FDF4';
  return (
    <VStack
      alignment="leading"
      spacing={isOnLockScreen ? 1 : 8}
      modifiers={[
        lineLimit(isOnLockScreen ? 1 : 2),
        minimumScaleFactor(0.7),
        containerBackground(isOnLockScreen ? '#00000000' : homeScreenColor, 'widget'),
        widgetURL(content.url),
      ]}
    >
      <HStack spacing={4}>
        <Image systemName={content.symbolName} size={12} />
        <Text modifiers={[font({ textStyle: 'caption' })]}>{content.title}</Text>
      </HStack>
      <Text modifiers={[font({ textStyle: 'headline' })]}>{content.headline}</Text>
      <Text modifiers={[font({ textStyle: 'caption2' })]}>{content.caption}</Text>
    </VStack>
  );
}
