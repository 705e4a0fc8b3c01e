import { pgEnum } from 'drizzle-orm/pg-core';

export const planEnum = pgEnum('plan', ['free', 'builder', 'master']);

export const themeEnum = pgEnum('theme', [
  'star-wars',
  'technic',
  'architecture',
  'city',
  'creator',
  'harry-potter',
  'batman',
  'botanicals',
  'friends',
  'ninjago',
  'ideas',
  'original',
  'other',
]);

export const profileColorEnum = pgEnum('profile_color', [
  'violet',
  'blue',
  'teal',
  'green',
  'yellow',
  'orange',
  'red',
  'pink',
]);

export const bannerPatternEnum = pgEnum('banner_pattern', ['dots', 'wall', 'grid', 'plain']);

export const visibilityEnum = pgEnum('visibility', ['private', 'public']);

export const buildStatusEnum = pgEnum('build_status', [
  'uploading',
  'queued',
  'processing',
  'ready',
  'failed',
]);

export const meshQualityEnum = pgEnum('mesh_quality', ['standard', 'high', 'max']);

export const angleEnum = pgEnum('angle', ['front', 'back', 'left', 'right', 'top', 'other']);

/** The angles that have an upload slot. */
export type SlotAngle = Exclude<(typeof angleEnum.enumValues)[number], 'right' | 'other'>;

export const failureReasonEnum = pgEnum('failure_reason', [
  'no_build_found',
  'build_too_small',
  'build_out_of_frame',
  'photo_too_dark',
  'photo_too_blurry',
  'different_builds',
  'reconstruction_failed',
  'timeout',
]);

export const jobPriorityEnum = pgEnum('job_priority', ['normal', 'high']);

export const jobStateEnum = pgEnum('job_state', ['queued', 'running', 'succeeded', 'failed']);

export const jobStageEnum = pgEnum('job_stage', [
  'queued',
  'locating',
  'shaping',
  'texturing',
  'finishing',
]);

export const quotaPeriodEnum = pgEnum('quota_period', ['lifetime', 'month']);

export const reportReasonEnum = pgEnum('report_reason', [
  'inappropriate',
  'not_a_brick_build',
  'spam',
  'other',
]);

export const reportStatusEnum = pgEnum('report_status', ['open', 'actioned', 'dismissed']);
