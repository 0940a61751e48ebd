import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TOOLING_IMPORTS = {
  regex: "^(\\.{1,2}/)+(dev|test|benchmarks)/",
  message: "Production code must not import dev/, test/ or benchmarks/.",
};
const FRAMEWORK_IMPORTS = {
  regex: "^(react|expo|@expo|@react-|zustand|node:)",
  message: "domain/ and application/ must not import React, Expo or Node.",
};
const APP_INTERNALS = {
  regex: "^(\\.\\./)+app/(?!services$|routes$|queryKeys$)",
  message: "features/ may import only services, routes and queryKeys of app/.",
};

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join("|")})/`,
    message: `This layer must not import: ${layers.join(", ")}.`,
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [TOOLING_IMPORTS, ...patterns] },
      ],
    },
  };
}

export default defineConfig([
  globalIgnores(["android/", "ios/", "artifacts/", "**/dist/", "**/.expo/"]),
  js.configs.recommended,
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [
      typescript.configs.recommended,
      reactHooks.configs.flat.recommended,
    ],
  },
  {
    files: ["*.ts", "{src,dev,modules,benchmarks}/**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      eqeqeq: "error",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    rules: {
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXText[value=/\\S/]",
          message: "Pass text through i18next.",
        },
        {
          selector:
            "JSXAttribute[name.name=/^style$|Style$/] ObjectExpression > Property > Literal",
          message: "Put constant styles in a style sheet.",
        },
        {
          selector: "Identifier[name='__DEV__']",
          message: "Development behaviour belongs in dev/.",
        },
      ],
    },
  },
  restrictImports("*.ts"),
  restrictImports(
    "src/domain/**",
    FRAMEWORK_IMPORTS,
    forbidLayers("app", "application", "common", "features", "infrastructure"),
  ),
  restrictImports(
    "src/application/**",
    FRAMEWORK_IMPORTS,
    forbidLayers("app", "common", "features", "infrastructure"),
  ),
  restrictImports("src/infrastructure/**", forbidLayers("app", "features")),
  restrictImports("src/app/**", forbidLayers("infrastructure")),
  restrictImports(
    "src/features/**",
    APP_INTERNALS,
    forbidLayers("infrastructure"),
  ),
  restrictImports(
    "src/common/**",
    forbidLayers("app", "application", "features", "infrastructure"),
    {
      regex: "^(\\.\\./)+domain/",
      allowTypeImports: true,
      message: "common/ may import only types from domain/.",
    },
  ),
]);
