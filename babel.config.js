// By default React Compiler reads `centre.name` of a callback during rendering, which throws while `centre` is null.
const reactCompiler = { environment: { enableTreatFunctionDepsAsConditional: true } };

module.exports = { presets: [["babel-preset-expo", { "react-compiler": reactCompiler }]] };
