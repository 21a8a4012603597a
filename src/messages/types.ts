import type { Schemas } from '@/api/types';

export type Thread = Schemas['ThreadSchema'];
export type Message = Schemas['MessageSchema'];
export type Meeting = Schemas['MeetingSchema'];
export type ImageSize = Schemas['ImageSizeSchema'];

/** An image in the image store adapter. */
export interface StoredImage extends ImageSize {
  id: string;
}

export interface MessageContent {
  text?: string;
  image?: StoredImage;
  meeting?: Meeting;
}
