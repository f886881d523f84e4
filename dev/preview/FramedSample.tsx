import { useEffect, useRef } from 'react';

const AIM_INTERVAL_MS = 100;
/** At this multiple of the frame's height, a sample's card nearly fills the frame. */
const HEIGHT_RATIO = 1.22;

interface FramedSampleProps {
  url: string;
  isActive: boolean;
}

/** Keeps the sample in the Scan screen's frame, as a user does by moving the phone. */
export const FramedSample = ({ url, isActive }: FramedSampleProps) => {
  const imageRef = useRef<HTMLImageElement>(null);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const aimAtFrame = () => {
      const frame = [...document.querySelectorAll('[data-testid=card-frame]')]
        .map(element => element.getBoundingClientRect())
        .find(({ height }) => height > 0);
      if (frame && imageRef.current) {
        imageRef.current.style.top = `${frame.top + frame.height / 2}px`;
        imageRef.current.style.height = `${frame.height * HEIGHT_RATIO}px`;
      }
    };
    const interval = setInterval(aimAtFrame, AIM_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isActive]);
  return <img ref={imageRef} className="sample" src={url} alt="" />;
};
