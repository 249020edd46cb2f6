import { expect, it } from 'vitest';

import {
  formatCount,
  formatDistance,
  formatDuration,
  formatElapsedTime,
  formatElevation,
  formatNumber,
  formatPace,
  formatPaceOrSpeed,
} from './format';

it.each([
  [1234567.25, 1, '1,234,567.3'],
  [999.96, 1, '1,000.0'],
  [-0.01, 0, '0'],
])('formats %d with %i decimals as %s', (value, decimalCount, expectedText) => {
  expect(formatNumber(value, decimalCount)).toBe(expectedText);
});

it.each([
  [0, '0 days'],
  [1, '1 day'],
  [2, '2 days'],
])('formats a count of %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'day')).toBe(expectedText);
});

it.each([
  [0, '0:00'],
  [299.6, '5:00'],
  [3858, '1:04:18'],
])('formats an elapsed time of %d s as %s', (durationSec, expectedText) => {
  expect(formatElapsedTime(durationSec)).toBe(expectedText);
});

it('carries rounded minutes into the hours of a duration', () => {
  expect(formatDuration(7190)).toBe('2h 00m');
});

it('formats an imperial distance in miles', () => {
  expect(formatDistance(5000, 'imperial')).toEqual({ value: '3.11', unit: 'mi' });
});

it('formats an imperial elevation in feet', () => {
  expect(formatElevation(1000, 'imperial')).toEqual({ value: '3,281', unit: 'ft' });
});

it('formats an imperial pace per mile', () => {
  expect(formatPace(1000 / 300, 'imperial')).toEqual({ value: '8:03', unit: '/mi' });
});

it('gives no pace while standing still', () => {
  expect(formatPace(0, 'metric').value).toBe('–');
});

it('shows speed for a ride', () => {
  expect(formatPaceOrSpeed('cycle', 10, 'metric')).toEqual({
    label: 'Speed',
    value: '36.0',
    unit: 'km/h',
  });
});
