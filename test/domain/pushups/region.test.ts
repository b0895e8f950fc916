import * as fc from 'fast-check';

import {
  getBodyRegion,
  getLetterboxRegion,
  mapToPicture,
} from '../../../src/domain/pushups/region';
import { assertProperty } from '../../support/assertProperty';
import { buildPicture } from './poseBuilders';

describe('getLetterboxRegion', () => {
  it('pads a portrait picture horizontally', () => {
    const region = getLetterboxRegion(buildPicture(6, 10));

    expect(mapToPicture(region, 224, { x: 0, y: 0 })).toEqual({ x: -2, y: 0 });
  });

  it('pads a landscape picture vertically', () => {
    const region = getLetterboxRegion(buildPicture(10, 6));

    expect(mapToPicture(region, 224, { x: 224, y: 224 })).toEqual({
      x: 10,
      y: 8,
    });
  });
});

describe('getBodyRegion', () => {
  it('puts the scale point straight above the centre at any rotation', () => {
    const pointArbitrary = fc.record({ x: fc.nat(640), y: fc.nat(640) });

    assertProperty(pointArbitrary, pointArbitrary, (hipCenter, scalePoint) => {
      const region = getBodyRegion(hipCenter, scalePoint);

      expect(mapToPicture(region, 100, { x: 50, y: 10 })).toEqual({
        x: expect.closeTo(scalePoint.x),
        y: expect.closeTo(scalePoint.y),
      });
    });
  });
});
