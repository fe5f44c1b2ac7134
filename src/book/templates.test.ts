import { openShop } from '../../test/shop';
import { chooseTemplate, listTemplates, removeTemplate, saveTemplate } from './templates';

test('the newest or the chosen template is the only default', async () => {
  const { run, read } = await openShop();
  const defaults = async () =>
    (await read(listTemplates)).filter((one) => one.isDefault).map(({ body }) => body);
  for (const body of ['One', 'Two']) await run(saveTemplate, { id: null, name: body, body });
  const [{ id }] = await read(listTemplates);
  await run(saveTemplate, { id, name: 'One', body: ' First\n' });
  expect(await defaults()).toEqual(['Two']);
  await run(chooseTemplate, null);
  expect(await defaults()).toEqual([]);
  await run(chooseTemplate, id);
  expect(await defaults()).toEqual(['First']);
  await run(removeTemplate, id);
  expect(await defaults()).toEqual([]);
});

test.each([
  ['required', ' \n'],
  ['tooLong', 'x'.repeat(2001)],
])('a template is refused as %s', async (code, body) => {
  const { run } = await openShop();
  await expect(run(saveTemplate, { id: null, name: 'Short', body })).rejects.toMatchObject({
    code,
  });
});
