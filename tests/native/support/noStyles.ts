// Only Metro compiles the theme, so these tests see no classes.
export {};
