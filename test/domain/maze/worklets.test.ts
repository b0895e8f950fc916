// On a phone, the UI thread sees only what a worklet's `__closure` captured
// when the worklet was declared. Jest and browsers run it on the main thread,
// where a missing directive or a late declaration can go unnoticed.

import {
  dragMarker,
  getTrailPoints,
} from '../../../src/domain/maze/markerDrag';
import { getNearestCell } from '../../../src/domain/maze/maze';

/** Returns a message for each value reachable from `value` that the UI thread cannot use. */
function findClosureFaults(value, path) {
  if (value === undefined) return [`${path} is undefined`];
  const isFunction = typeof value === 'function';
  if (isFunction && !value.__workletHash) return [`${path} is not a worklet`];

  const members = isFunction ? value.__closure : value;
  if (typeof members !== 'object' || members === null) return [];
  return Object.entries(members).flatMap(([name, member]) =>
    findClosureFaults(member, `${path}.${name}`),
  );
}

describe('the functions that the drag calls', () => {
  it.each(Object.entries({ dragMarker, getTrailPoints, getNearestCell }))(
    '%s captures only worklets and defined values',
    (name, worklet) => {
      expect(findClosureFaults(worklet, name)).toEqual([]);
    },
  );
});

describe('findClosureFaults', () => {
  it('reports an indirectly captured function without the directive', () => {
    const getValue = () => 1;
    function callInner() {
      'worklet';
      return getValue();
    }
    function callOuter() {
      'worklet';
      return callInner();
    }

    expect(findClosureFaults(callOuter, 'callOuter')).toEqual([
      'callOuter.callInner.getValue is not a worklet',
    ]);
  });

  it('reports a worklet that is declared after its caller', () => {
    function callOuter() {
      'worklet';
      return getValue();
    }
    function getValue() {
      'worklet';
      return 1;
    }

    expect(findClosureFaults(callOuter, 'callOuter')).toEqual([
      'callOuter.getValue is undefined',
    ]);
  });
});
