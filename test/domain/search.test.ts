import { toggleValue } from '@/domain/search';

it('toggleValue adds an absent value and removes a present one', () => {
  expect(toggleValue(['low'], 'medium')).toEqual(['low', 'medium']);
  expect(toggleValue(['low', 'medium'], 'low')).toEqual(['medium']);
});
