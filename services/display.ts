/** Each method returns a function that reverts it. */
export interface Display {
  keepScreenAwake(): () => void;
  maximizeBrightness(): () => void;
}
