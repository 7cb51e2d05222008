import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCoordinates, readCoordinates } from './coordinates.js';

test('coordinates are read as people type and paste them', () => {
  for (const typed of [
    '39.75, -104.5',
    '39.75,-104.5',
    ' 39.75  -104.5 ',
    '+39.75;-104.5',
    '(39.75, −104.5)',
    '[39.75/-104.5]',
    '39,75 -104,5',
    '39,75; -104,5',
    '39,75, -104,5',
    '39,75,-104,5',
    '３９．７５，－１０４．５',
    '39.75° N, 104.5° W',
    '39.75n 104.5w',
    'N39.75 W104.5',
    'W 104.5, N 39.75',
    '104.5°W 39.75°N',
    '39.75N104.5W',
    "39°45'N 104°30'W",
    '39°45′00″N, 104°30′00″W',
    '39º 45’ 0” north 104º 30’ 0” west',
    '39 45 N 104 30 W',
    'N 39° 45.000 W 104° 30.000',
    '39:45:00N 104:30:00W',
    "39° 45', -104° 30'",
    '39.75°, -104.5°',
    'lat: 39.75, lon: -104.5',
    'Latitude=39.75 Longitude=-104.5',
    'geo:39.75,-104.5;u=10',
    'https://maps.example/maps/@39.75,-104.5,12z',
    'https://maps.example/?ll=39.75%2C-104.5',
    'https://maps.example/#map=12/39.75/-104.5',
    formatCoordinates({ lat: 39.75, lon: -104.5 }),
  ])
    assert.deepEqual(readCoordinates(typed), { point: { lat: 39.75, lon: -104.5 } }, typed);
  for (const [typed, lat, lon] of [
    ['40, -105', 40, -105],
    ['40,105', 40, 105],
    ['51.5 0.12', 51.5, 0.12],
    ['-0.0, 0.0', 0, 0],
    ["0°30'S 0°30'W", -0.5, -0.5],
    ["-0°30', 10°", -0.5, 10],
  ])
    assert.deepEqual(readCoordinates(typed), { point: { lat, lon } }, typed);
});

test('towns, postcodes and half-typed coordinates are not coordinates', () => {
  for (const typed of [
    '',
    'Denver',
    '80202',
    '111 22',
    '100-0001',
    'N1 9GU',
    'E1 6AN',
    '39.75',
    '39.75,',
    '10 Downing Street',
    'North 24',
  ])
    assert.equal(readCoordinates(typed), null, typed);
});

test('coordinates that cannot be name their fault', () => {
  for (const [typed, fault] of [
    ['-104.5, 39.75', /Latitude/],
    ['39.75, 190.5', /Longitude/],
    ["39°75'N 104°30'W", /Minutes/],
    ['39.75N 104.5S', /N or S/],
  ])
    assert.match(readCoordinates(typed).problem, fault);
});

test("a link gives its pin, and never the view's middle in its place", () => {
  const VIEW = 'https://maps.example/maps/place/Hut/@10.5,20.5,9z';
  for (const typed of [
    `${VIEW}/data=!4m6!3m5!1s0x0:0x1!8m2!3d39.75!4d-104.5`,
    `${VIEW}/data=!1m5!8m2!3d11.1!4d21.1!3m5!8m2!3d39.75!4d-104.5!16s${'%2Fm'.repeat(60)}`,
    'The hut https://maps.example/?ll=39.75,-104.5&q=The%20hut',
    'https://maps.example/place?coordinate=39.75,-104.5&name=Hut',
    'https://maps.example/?sll=10.5,20.5&q=39.75,+-104.5',
    'https://maps.example/?mlat=39.75&mlon=-104.5#map=9/10.5/20.5',
    "https://maps.example/maps/place/39%C2%B045'00.0%22N+104%C2%B030'00.0%22W/@10.5,20.5,9z",
    'https://maps.example/?39.75,-104.5,9',
    'geo:0,0?q=39.75,-104.5(Hut)',
  ])
    assert.deepEqual(readCoordinates(typed), { point: { lat: 39.75, lon: -104.5 } }, typed);
  for (const typed of [
    VIEW,
    'https://short.example/AbCd1234',
    'geo:0,0?q=The+hut',
    'https://maps.example/%E0',
    '85FQPXQX+2C',
  ])
    assert.match(readCoordinates(typed).problem, /copy its coordinates/, typed);
});

test('O is east in some languages and west in others, so both are offered', () => {
  assert.deepEqual(readCoordinates('48°30′N 2°15′O'), {
    point: { lat: 48.5, lon: 2.25 },
    otherPoint: { lat: 48.5, lon: -2.25 },
  });
  assert.equal(readCoordinates('Rome'), null);
});
