import { buildRouteLayout } from './routeLayout';

it('draws equal distances east and north with equal lengths, north up', () => {
  const diagonal = [
    [0, 0, 40],
    [1000, 1000, 90],
  ];

  expect(buildRouteLayout({ segments: [diagonal] }, 300, 120).segments[0]).toEqual([
    { x: 100, y: 110, color: 'zone1' },
    { x: 200, y: 10, color: 'zone5' },
  ]);
});
