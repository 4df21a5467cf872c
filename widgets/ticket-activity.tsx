import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  font,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { TicketContent } from '@/domain/system/ticket-content';

/** Compiled to a string, so it can use only its parameters and the @expo/ui imports. */
export function renderTicketActivity(
  ticket: TicketContent,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  // Only the app can end an activity, so one that outlives its trip hides the gate and seat.
  const fields = environment.isStale ? [] : ticket.fields;
  const caption = environment.isStale ? 'This trip has ended' : ticket.schedule;
  const link = widgetURL(ticket.url);
  const icon = (
    <Image systemName={ticket.symbolName} size={16} color="#4ADE80" modifiers={[link]} />
  );
  const details = (
    <VStack alignment="leading" spacing={8}>
      <HStack spacing={8}>
        <Image systemName={ticket.symbolName} size={16} />
        <Text modifiers={[font({ textStyle: 'headline' }), lineLimit(1)]}>{ticket.title}</Text>
      </HStack>
      <HStack spacing={24}>
        {fields.map((field) => (
          <VStack key={field.label} alignment="leading" spacing={0}>
            <Text modifiers={[font({ textStyle: 'caption' }), opacity(0.75)]}>{field.label}</Text>
            <Text
              modifiers={[
                font({ textStyle: 'title', weight: 'semibold' }),
                lineLimit(1),
                minimumScaleFactor(0.6),
              ]}
            >
              {field.value}
            </Text>
          </VStack>
        ))}
      </HStack>
      <HStack>
        <Text modifiers={[font({ textStyle: 'footnote' }), lineLimit(1)]}>{caption}</Text>
        <Spacer />
        <Text modifiers={[font({ textStyle: 'footnote', weight: 'semibold' })]}>Show ticket</Text>
      </HStack>
    </VStack>
  );
  return {
    banner: <VStack modifiers={[padding({ all: 16 }), link]}>{details}</VStack>,
    bannerSmall: (
      <VStack alignment="leading" modifiers={[padding({ all: 8 })]}>
        <Text modifiers={[font({ textStyle: 'caption' }), lineLimit(1)]}>{ticket.title}</Text>
        <Text modifiers={[font({ textStyle: 'headline' })]}>
          {environment.isStale ? caption : ticket.summary}
        </Text>
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: <Text modifiers={[link]}>{fields.length > 0 ? fields[0].value : ''}</Text>,
    minimal: icon,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 }), link]}>{details}</VStack>,
  };
}
