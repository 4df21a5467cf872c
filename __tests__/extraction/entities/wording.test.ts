import { computeWordingFeatures, PHRASE_ROLES } from '@/extraction/entities/wording';
import { tokenizeText } from '@/extraction/lexicon/lexicon';

function findLikeliestRole(text: string): string {
  const features = computeWordingFeatures(text, tokenizeText(text));
  const getProbability = (role: string) => Number(features[`${role}Role`]);
  return [...PHRASE_ROLES].sort(
    (first, second) => getProbability(second) - getProbability(first),
  )[0];
}

it.each([
  ['Wexcombe Autumn Regatta', 'event'],
  ['Wexcombe Velodrome', 'venue'],
  ['Dr. Sarah Wexcombe', 'person'],
  ['Department of Forestry', 'organization'],
  ['Free drinks for the first 20', 'detail'],
  ['View booking details', 'interface'],
  ['Garlic chicken soup', 'item'],
])('gives "%s" the role %s', (text, expectedRole) => {
  expect(findLikeliestRole(text)).toBe(expectedRole);
});
