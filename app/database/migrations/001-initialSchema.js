export const INITIAL_SCHEMA = `
CREATE TABLE category (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  position INTEGER NOT NULL
);

CREATE TABLE ingredient (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  displayName TEXT NOT NULL,
  shoppingCategory TEXT NOT NULL,
  seasonMonths TEXT NOT NULL,
  aliases TEXT NOT NULL,
  parentId TEXT REFERENCES ingredient (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  illustrationId TEXT,
  gramsPerCup REAL,
  isUserCreated INTEGER NOT NULL,
  isUserEdited INTEGER NOT NULL
);
CREATE INDEX ingredientByParent ON ingredient (parentId);

CREATE TABLE recipe (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  description TEXT,
  categoryId TEXT NOT NULL REFERENCES category (id),
  servings INTEGER NOT NULL,
  prepMin INTEGER,
  cookMin INTEGER,
  restMin INTEGER,
  imageUri TEXT,
  source TEXT NOT NULL,
  sourceUrl TEXT,
  sourceImageUris TEXT NOT NULL,
  ingredientIds TEXT NOT NULL,
  kcal REAL,
  proteinG REAL,
  carbsG REAL,
  fatG REAL,
  isFavorite INTEGER NOT NULL,
  userNotes TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);

CREATE TABLE recipeIngredient (
  recipeId TEXT NOT NULL REFERENCES recipe (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  id TEXT NOT NULL,
  ingredientId TEXT NOT NULL REFERENCES ingredient (id),
  name TEXT NOT NULL,
  quantity REAL,
  quantityMax REAL,
  unit TEXT,
  note TEXT,
  sectionTitle TEXT,
  sourceText TEXT,
  confirmed INTEGER NOT NULL,
  PRIMARY KEY (recipeId, position)
) WITHOUT ROWID;
CREATE INDEX recipeIngredientByIngredient ON recipeIngredient (ingredientId);

CREATE TABLE step (
  recipeId TEXT NOT NULL REFERENCES recipe (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  id TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (recipeId, position)
);

CREATE TABLE shoppingItem (
  id TEXT PRIMARY KEY,
  ingredientId TEXT REFERENCES ingredient (id),
  customName TEXT,
  quantity REAL,
  unit TEXT,
  packageSize TEXT,
  sourceRecipeIds TEXT NOT NULL,
  checked INTEGER NOT NULL,
  shoppingCategory TEXT NOT NULL,
  position INTEGER NOT NULL
);

CREATE TABLE importJob (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  inputUri TEXT NOT NULL,
  pageUris TEXT NOT NULL,
  recognizedPages TEXT NOT NULL,
  imageUri TEXT,
  state TEXT NOT NULL,
  error TEXT,
  draft TEXT,
  attempts INTEGER NOT NULL,
  recipeId TEXT REFERENCES recipe (id) ON DELETE SET NULL,
  position INTEGER NOT NULL
);

CREATE TABLE timer (
  id TEXT PRIMARY KEY,
  recipeId TEXT REFERENCES recipe (id) ON DELETE SET NULL,
  stepIndex INTEGER NOT NULL,
  label TEXT NOT NULL,
  durationMs INTEGER NOT NULL,
  deadline INTEGER,
  pausedRemainingMs INTEGER
);

CREATE TABLE searchHistory (
  query TEXT PRIMARY KEY,
  usedAt TEXT NOT NULL
);

CREATE TABLE setting (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
)`
