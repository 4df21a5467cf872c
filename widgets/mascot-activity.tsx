import { HStack, Image, Spacer, Text } from '@expo/ui/swift-ui';
import { font, frame, padding, resizable, widgetURL } from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';

interface MascotActivityProps {
  url: string;
  imageUri: string;
}

/** Compiled to a string, so it can use only its parameters and the @expo/ui imports. */
export function renderMascotActivity(props: MascotActivityProps): LiveActivityLayout {
  'widget';
  const link = widgetURL(props.url);
  const icon = (
    <Image
      uiImage={props.imageUri}
      modifiers={[resizable(), frame({ width: 26, height: 26 }), link]}
    />
  );
  const banner = (
    <HStack spacing={12} modifiers={[padding({ all: 12 }), link]}>
      <Image uiImage={props.imageUri} modifiers={[resizable(), frame({ width: 40, height: 40 })]} />
      <Text modifiers={[font({ textStyle: 'headline' })]}>Tap to catch your last screenshot</Text>
      <Spacer />
    </HStack>
  );
  return {
    banner,
    compactLeading: icon,
    compactTrailing: <Text modifiers={[font({ textStyle: 'caption' }), link]}>Catch</Text>,
    minimal: icon,
    expandedBottom: banner,
  };
}
