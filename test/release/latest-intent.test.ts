import { expect, test } from 'vitest';
import withLatestIntent from '../../plugins/with-latest-intent';

const ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

async function prebuilt(contents) {
  const { mods } = Object(withLatestIntent({ name: 'App', slug: 'app' }));
  return (await mods.android.mainActivity({ modRequest: {}, modResults: { contents } })).modResults.contents;
}

test('the activity forgets an old file before the app starts, and keeps a new one', async () => {
  const edited = await prebuilt(ACTIVITY);
  expect(edited).toMatch(
    /onNewIntent[^}]*setIntent\(intent\)[^]*fun onCreate[^}]*intent\.data = null\s+super\.onCreate/,
  );
  expect(await prebuilt(edited)).toBe(edited);
});

test('a template that has changed stops the build', async () => {
  await expect(prebuilt('class MainActivity : ReactActivity()')).rejects.toThrow('no longer has');
});
