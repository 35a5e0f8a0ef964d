import {expect, test} from './support/Fixtures';
import {control} from './support/ShortCase';
import {beginCase, launch} from './support/Steps';

test('the Live panel keeps clear of a notch and the home bar, and follows a change @phone', async ({context, page}) => {
  const cdp = await context.newCDPSession(page);
  const setInsets = (insets) => cdp.send('Emulation.setSafeAreaInsetsOverride', {insets});
  const boxOf = (id) => control(page, id).boundingBox();
  await setInsets({top: 47, bottom: 34});
  await launch(page);
  await beginCase(page);
  const [clock, end] = [await boxOf('elapsed-card'), await boxOf('end-case')];
  expect(clock.y).toBeGreaterThanOrEqual(47);
  expect(end.y + end.height).toBeLessThanOrEqual(page.viewportSize().height - 34);

  await setInsets({left: 20});
  await expect.poll(() => boxOf('elapsed-card')).toMatchObject({x: clock.x + 20, y: clock.y - 47});
});
