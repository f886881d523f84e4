import { createMemoryPlatform } from '../../tests/support/memoryPlatform';
import { getDefaultSettings } from './settingsStore';

test.each([
  [['de-AT', 'en-US'], 'de'],
  [['pt-PT'], 'pt'],
  [['nl-BE', 'fr-BE'], 'fr'],
  [['ja-JP'], 'en'],
])('a device with the languages %j starts in %s', (languageTags, expected) => {
  const { device } = createMemoryPlatform().platform;
  const settings = getDefaultSettings({
    ...device,
    getLanguageTags: () => languageTags,
  });
  expect(settings.language).toBe(expected);
});
