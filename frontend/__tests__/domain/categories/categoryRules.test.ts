import { createCategoryFormSchema, findLeastUsedColor } from '../../../domain/categories/categoryRules';
import { buildCategory } from '../../support/builders';

const PETS = { name: 'Pets', color: 'green', icon: 'paw' } as const;

describe('the form', () => {
  const schema = createCategoryFormSchema(['Santé', 'Car park']);

  test('collapses the white space of a name', () => {
    expect(schema.parse({ ...PETS, name: '  My \n pets ' }).name).toBe('My pets');
  });

  test.each([
    [{ name: '  ' }, { code: 'too_small' }],
    [{ name: 'x'.repeat(41) }, { code: 'too_big' }],
    [{ name: 'SANTE' }, { message: 'duplicateName' }],
    [{ name: ' car  park' }, { message: 'duplicateName' }],
    [{ icon: '' }, { path: ['icon'] }],
  ])('refuses %j', (fields, expectedIssue) => {
    expect(schema.safeParse({ ...PETS, ...fields }).error?.issues).toMatchObject([expectedIssue]);
  });

  test('suggests the first unused colour', () => {
    expect(findLeastUsedColor([buildCategory({ color: 'teal' }), buildCategory({ color: 'indigo' })])).toBe('amber');
  });
});
