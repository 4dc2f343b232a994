import { render, screen } from "@testing-library/react-native";
import { useVideoPlayer, VideoView, type VideoPlayer as NativePlayer } from "expo-video";

import { VideoPlayer } from "@/device/VideoPlayer";

jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: jest.fn() }));

const player = { play: jest.fn(), pause: jest.fn() } satisfies Partial<NativePlayer>;
const props = { uri: "file:///a.mp4", accessibilityLabel: "Video" };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useVideoPlayer).mockReturnValue(player as unknown as NativePlayer);
  render(<VideoPlayer {...props} isActive />);
});

it("loads the URI", () => {
  expect(useVideoPlayer).toHaveBeenCalledWith("file:///a.mp4");
});

it("starts playing when mounted", () => {
  expect(player.play).toHaveBeenCalledTimes(1);
});

it("pauses when it becomes inactive", () => {
  expect(player.pause).not.toHaveBeenCalled();

  screen.rerender(<VideoPlayer {...props} isActive={false} />);

  expect(player.pause).toHaveBeenCalledTimes(1);
});

it("disables the presentations that the app lock cannot cover", () => {
  expect(screen.UNSAFE_getByType(VideoView).props).toMatchObject({
    fullscreenOptions: { enable: false },
    allowsPictureInPicture: false,
  });
});
