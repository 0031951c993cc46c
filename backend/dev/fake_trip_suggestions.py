"""Canned packing suggestions for a temperate northern climate, as (text, reason) by season and language."""

SUGGESTIONS = {
    "cold": {
        "en": [
            ("Warm coat", "Days are usually cold at this time of year."),
            ("Gloves and a hat", "Mornings and evenings can be close to freezing."),
            ("Waterproof boots", "Streets are often wet or slushy."),
            ("Thermal base layer", "Useful for long hours outdoors."),
            ("Scarf", "Wind makes it feel colder than it is."),
            ("Power bank", "Batteries drain faster in the cold."),
        ],
        "fr": [
            ("Manteau chaud", "Les journées sont généralement froides à cette saison."),
            ("Gants et bonnet", "Il peut geler le matin et le soir."),
            ("Bottes imperméables", "Les rues sont souvent mouillées ou enneigées."),
            ("Sous-vêtements thermiques", "Utiles pour les longues heures dehors."),
            ("Écharpe", "Le vent accentue la sensation de froid."),
            ("Batterie externe", "Les batteries se vident plus vite par temps froid."),
        ],
        "es": [
            ("Abrigo", "Los días suelen ser fríos en esta época."),
            ("Guantes y gorro", "Puede helar por la mañana y por la noche."),
            ("Botas impermeables", "Las calles suelen estar mojadas o nevadas."),
            ("Ropa térmica", "Útil para pasar muchas horas al aire libre."),
            ("Bufanda", "El viento aumenta la sensación de frío."),
            ("Batería externa", "Las baterías duran menos con el frío."),
        ],
    },
    "mild": {
        "en": [
            ("Light rain jacket", "Showers are common at this time of year."),
            ("Jumper", "Evenings are often cool."),
            ("Compact umbrella", "The weather can change within the day."),
            ("Walking shoes", "Mild days are good for exploring on foot."),
            ("Sunglasses", "The sun is low and bright between showers."),
            ("Day bag", "Somewhere to put a layer at midday."),
        ],
        "fr": [
            ("Veste de pluie légère", "Les averses sont fréquentes à cette saison."),
            ("Pull", "Les soirées sont souvent fraîches."),
            ("Parapluie pliant", "Le temps peut changer dans la journée."),
            ("Chaussures de marche", "La douceur se prête aux visites à pied."),
            ("Lunettes de soleil", "Le soleil est bas et vif entre les averses."),
            ("Petit sac à dos", "Pour ranger une épaisseur à midi."),
        ],
        "es": [
            ("Chubasquero ligero", "Los chubascos son frecuentes en esta época."),
            ("Jersey", "Las noches suelen ser frescas."),
            ("Paraguas plegable", "El tiempo puede cambiar a lo largo del día."),
            ("Zapatos cómodos", "Los días templados invitan a caminar."),
            ("Gafas de sol", "El sol está bajo y deslumbra entre chubascos."),
            ("Mochila pequeña", "Para guardar una capa a mediodía."),
        ],
    },
    "hot": {
        "en": [
            ("Sun hat", "The midday sun is usually strong."),
            ("Reusable water bottle", "Afternoons are often hot and dry."),
            ("Linen shirts", "Light fabrics are more comfortable in the heat."),
            ("Swimsuit", "It is the season for beaches and pools."),
            ("Sunglasses", "Days are long and bright."),
            ("Light cardigan", "Trains and museums are often air-conditioned."),
        ],
        "fr": [
            ("Chapeau de soleil", "Le soleil de midi est généralement fort."),
            ("Gourde", "Les après-midi sont souvent chauds et secs."),
            ("Chemises en lin", "Les tissus légers sont plus agréables quand il fait chaud."),
            ("Maillot de bain", "C’est la saison des plages et des piscines."),
            ("Lunettes de soleil", "Les journées sont longues et lumineuses."),
            ("Gilet léger", "Les trains et les musées sont souvent climatisés."),
        ],
        "es": [
            ("Sombrero", "El sol de mediodía suele ser fuerte."),
            ("Botella reutilizable", "Las tardes suelen ser calurosas y secas."),
            ("Camisas de lino", "Los tejidos ligeros son más cómodos con el calor."),
            ("Bañador", "Es temporada de playa y piscina."),
            ("Gafas de sol", "Los días son largos y luminosos."),
            ("Chaqueta fina", "Los trenes y los museos suelen tener aire acondicionado."),
        ],
    },
}


def build_trip_reply(month: int, language: str) -> dict[str, list[dict[str, str]]]:
    season = "cold" if month in (11, 12, 1, 2) else "hot" if month in (6, 7, 8) else "mild"
    return {"suggestions": [{"text": text, "reason": reason} for text, reason in SUGGESTIONS[season][language]]}
