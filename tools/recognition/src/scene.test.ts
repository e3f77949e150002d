import { renderScene } from './scene';

test.each(['photo', 'screenshot'])('one seed always renders the same %s', async (kind) => {
  const first = await renderScene(1, { kind });
  const second = await renderScene(1, { kind });

  expect(first.jpeg.equals(second.jpeg)).toBe(true);
});

test('another seed renders another position', async () => {
  const first = await renderScene(1);
  const second = await renderScene(2);

  expect(first.position).not.toEqual(second.position);
});
