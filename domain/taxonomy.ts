export const FRAMEWORKS = ['laravel', 'react'] as const;
export type Framework = (typeof FRAMEWORKS)[number];

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const CATEGORIES = ['bug', 'performance', 'security', 'readability', 'design'] as const;
export type Category = (typeof CATEGORIES)[number];

export const TONES = ['harsh', 'vague', 'good'] as const;
export type Tone = (typeof TONES)[number];
