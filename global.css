@tailwind base;
@tailwind components;
@tailwind utilities;

/* Fields draw their own focus border. */
input,
textarea {
  outline-style: none;
}
