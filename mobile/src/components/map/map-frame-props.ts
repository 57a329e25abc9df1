export interface MapFrameProps {
  /** The page's options as a URL fragment, including its `#`. */
  fragment: string;
  title: string;
  isInteractive: boolean;
}
