import { createScrollFollower } from './scrollFollower';

const SIZES = { contentHeight: 1000, viewportHeight: 400 };
const END_OFFSET = 600;
const LAST_MESSAGE_TOP = 900;

let follower;
let scrollTo;
let onEndChange;

beforeEach(() => {
  scrollTo = jest.fn();
  onEndChange = jest.fn();
  follower = createScrollFollower({ scrollTo, onEndChange });
  follower.updateLayout({ ...SIZES, lastMessageTop: LAST_MESSAGE_TOP });
  follower.updateOffset(END_OFFSET, SIZES);
  scrollTo.mockClear();
});

test('follows growing content', () => {
  follower.updateLayout({ contentHeight: 1100 });

  expect(scrollTo).toHaveBeenLastCalledWith(700);
  expect(onEndChange).toHaveBeenLastCalledWith(true);
});

test('stops at the top of a message that is taller than the viewport', () => {
  follower.updateLayout({ contentHeight: 1600 });

  expect(scrollTo).toHaveBeenLastCalledWith(LAST_MESSAGE_TOP);
  expect(onEndChange).toHaveBeenLastCalledWith(false);
});

test('keeps the end in view when the keyboard shrinks the viewport', () => {
  follower.updateLayout({ viewportHeight: 150 });

  expect(scrollTo).toHaveBeenLastCalledWith(850);
});

test('does not scroll back after the user scrolled further down', () => {
  follower.updateOffset(1100, { contentHeight: 1600 });

  follower.updateLayout({ contentHeight: 1700 });

  expect(scrollTo).not.toHaveBeenCalled();
});

test('keeps following after shrinking content lowered the offset', () => {
  follower.updateOffset(550, { contentHeight: 950 });

  follower.updateLayout({ contentHeight: 1100 });

  expect(scrollTo).toHaveBeenLastCalledWith(700);
});

test('does not scroll a hidden list', () => {
  follower.updateLayout({ viewportHeight: 0 });

  expect(scrollTo).not.toHaveBeenCalled();
});

describe('after the user scrolled up', () => {
  beforeEach(() => follower.updateOffset(300, SIZES));

  test('stays at that offset', () => {
    follower.updateLayout({ contentHeight: 1100 });

    expect(scrollTo).not.toHaveBeenCalled();
    expect(onEndChange).toHaveBeenLastCalledWith(false);
  });

  test('follows again once the user returns to the end', () => {
    follower.updateOffset(END_OFFSET, SIZES);

    follower.updateLayout({ contentHeight: 1100 });

    expect(scrollTo).toHaveBeenLastCalledWith(700);
  });

  test('returns to the end for a new message', () => {
    follower.startFollowing();

    expect(scrollTo).toHaveBeenLastCalledWith(END_OFFSET);
  });
});
