import { getPrivacyPolicy } from '@/constants/privacy-policy';

const { summary, sections, contactEmail } = getPrivacyPolicy(['ios', 'android']);
if (contactEmail === null) {
  console.error(
    'EXPO_PUBLIC_CONTACT_EMAIL is not set. The stores require a contact in the policy.',
  );
  process.exit(1);
}
const blocks = sections.flatMap(({ title, paragraphs }) => [`## ${title}`, ...paragraphs]);
console.log(['# Nableaf privacy policy', summary, ...blocks].join('\n\n'));
