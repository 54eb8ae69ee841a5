id: lyon
name: Lyon
countryCode: FR
lat: 45.7640
lon: 4.8357
timeZone: Europe/Paris
summary: Two rivers, Roman theatres, a Renaissance old town and the passages of the silk weavers surround some of the best eating in France.
signatureId: lyon-fourviere-basilica
roomPrices: { backpacker: 65, comfort: 130, luxury: 330 }
districts:
  - { name: Presqu'île, lat: 45.7625, lon: 4.8340 }
  - { name: Vieux Lyon, lat: 45.7625, lon: 4.8275 }
  - { name: Croix-Rousse, lat: 45.7750, lon: 4.8320 }
  - { name: Part-Dieu, lat: 45.7605, lon: 4.8570 }
  - { name: Brotteaux, lat: 45.7690, lon: 4.8530 }
  - { name: Confluence, lat: 45.7420, lon: 4.8180 }
attractions:
  - id: lyon-fourviere-basilica
    name: Basilica of Notre-Dame de Fourvière
    localName: Basilique Notre-Dame de Fourvière
    category: architecture
    kind: church
    lat: 45.7623
    lon: 4.8226
    address: '8 Place de Fourvière'
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: 'Mo-Su 07:00-20:00'
    stepFree: partial
    website: https://www.fourviere.org
    description: >-
      The people of Lyon vowed to build this church if the Prussians spared their city in 1870.
      With its four stout towers it is nicknamed the upside-down elephant, and the inside is
      covered from floor to vault in gold and turquoise mosaic, marble and stained glass. A second
      church lies underneath. The terrace alongside looks over both rivers and, on very clear days,
      as far as Mont Blanc.
    highlights:
      - The wall mosaics
      - The view from the esplanade
    tips:
      - Ride the funicular up from Vieux Lyon and walk down through the Rosary Garden.
      - Visits pause during Mass, mainly on Sunday morning.
    wikidata: Q1516
  - id: lyon-old-lyon
    name: Old Lyon and its Traboules
    localName: Vieux Lyon
    category: neighbourhoods
    kind: street
    lat: 45.7628
    lon: 4.8275
    wide: true
    address: Rue Saint-Jean and Rue du Bœuf
    visitMinutes: 100
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Italian bankers and silk merchants built this strip of tall houses between the Saône and the
      hill, one of the largest Renaissance quarters left in Europe. Its particular feature is the
      traboule, a passage that cuts through a block by way of private courtyards with spiral stair
      towers and open galleries. Several are open by day: look for a plaque beside an ordinary
      door, press the button and push.
    highlights:
      - The long traboule from 54 Rue Saint-Jean
      - The Tour Rose at 16 Rue du Bœuf
      - A slice of pink praline tart
    tips:
      - The passages close in the early evening; keep your voice down, as people live there.
  - id: lyon-roman-theatres
    name: Roman Theatres of Fourvière
    localName: Théâtres romains de Fourvière
    aliases: [Ancient Theatre of Lyon]
    category: history
    kind: ruins
    lat: 45.7597
    lon: 4.8197
    address: "6 Rue de l'Antiquaille"
    visitMinutes: 45
    popularity: 4
    paid: false
    hours: 'May-Sep Mo-Su 07:00-21:00; Oct-Apr Mo-Su 07:00-19:00'
    stepFree: partial
    website: https://lugdunum.grandlyon.com
    description: >-
      Lugdunum, founded on this hill in 43 BC, became the capital of Roman Gaul. Its main theatre,
      among the oldest in France, held about 10,000 people, and next to it is a smaller odeon for
      music and recitals with a floor of coloured marble. You can climb freely over the seats and
      follow a paved Roman street behind them, with the modern city spread out beyond the stage.
    highlights:
      - The view from the top row
      - The odeon's marble floor
    tips:
      - Staging for the Nuits de Fourvière festival restricts access from May to early August.
    wikidata: Q1510
  - id: lyon-lugdunum-museum
    name: Lugdunum Museum
    localName: Lugdunum Musée et Théâtres
    category: museums
    kind: museum
    lat: 45.7604
    lon: 4.8199
    address: '17 Rue Cléberg'
    visitMinutes: 80
    popularity: 3
    paid: true
    price: 7
    hours: 'Tu-Fr 11:00-18:00; Sa,Su 10:00-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://lugdunum.grandlyon.com
    description: >-
      Bernard Zehrfuss buried this concrete museum in the hillside in 1975, so that only two
      windows show from the Roman theatres beside it. A ramp spirals down past inscriptions,
      sarcophagi, glass and large floor mosaics dug up in the city. Two bronzes stand out: a speech
      by the emperor Claudius, who was born here, urging that Gauls be admitted to the Senate, and
      a calendar written in Gaulish.
    highlights:
      - The Claudian Tablet
      - The circus games mosaic
      - The Coligny calendar
    tips:
      - Enter at the top and leave at the bottom, by the theatres.
  - id: lyon-cathedral
    name: Lyon Cathedral
    localName: Cathédrale Saint-Jean-Baptiste
    aliases: [St Jean Cathedral]
    category: architecture
    kind: church
    lat: 45.7606
    lon: 4.8275
    address: Place Saint-Jean
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: 'Mo-Su 08:30-19:00'
    stepFree: partial
    description: >-
      Saint-Jean took three centuries to build, starting with a Romanesque apse by the river and
      ending with a Gothic front in about 1480. Henri IV married Marie de Médicis here in 1600.
      Some three hundred small carved panels round the doors show Bible stories, monsters and daily
      life. Inside are thirteenth-century windows and an astronomical clock nine metres tall, with
      a troop of mechanical figures on top.
    highlights:
      - The astronomical clock
      - The carved medallions of the west front
    tips:
      - The west front is best lit in late afternoon.
  - id: lyon-les-halles
    name: Les Halles de Lyon Paul Bocuse
    category: food
    kind: market
    lat: 45.7630
    lon: 4.8505
    address: '102 Cours Lafayette'
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: 'Mo-Sa 08:00-19:00; Su 08:00-13:00'
    stepFree: full
    website: https://www.halles-de-lyon-paulbocuse.com
    description: >-
      The plain modern building near Part-Dieu gives no hint of what is inside: about fifty of the
      region's best food merchants, who supply its famous restaurants. Counters are piled with
      rosette sausage, pike quenelles, Bresse chickens, runny Saint-Marcellin cheeses and bright
      pink praline tarts. Many have a few stools or tables, and a plate of oysters with a glass of
      white wine is the local Sunday morning habit.
    highlights:
      - Saint-Marcellin from La Mère Richard
      - Sausage baked in brioche
      - The oyster bars
    tips:
      - Come for lunch; many stalls shut on Monday and in mid-afternoon.
  - id: lyon-croix-rousse
    name: La Croix-Rousse
    aliases: [Croix-Rousse]
    category: neighbourhoods
    kind: hill
    lat: 45.7725
    lon: 4.8335
    wide: true
    address: Montée de la Grande-Côte
    visitMinutes: 100
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      Fourvière is the hill that prays, people say, and this is the hill that works. Silk weavers
      moved here in the early nineteenth century, into tall buildings with ceilings high enough for
      Jacquard looms, and rose in revolt in 1831 and 1834. The plateau has a village air and a long
      morning market. Stairs and traboules drop from it to the town hall, past studios, murals and
      small bars.
    highlights:
      - The staircase of the Cour des Voraces
      - A loom demonstration at the Maison des Canuts
      - The Mur des Canuts mural
    tips:
      - Take metro C to the top and walk down.
  - id: lyon-tete-d-or-park
    name: Parc de la Tête d'Or
    category: nature
    kind: park
    lat: 45.7772
    lon: 4.8553
    wide: true
    address: Place du Général Leclerc
    visitMinutes: 105
    popularity: 4
    paid: false
    hours: 'Mo-Su 06:30-20:30; May-Sep Mo-Su 06:30-22:30'
    stepFree: full
    description: >-
      Opened in 1857 beside the Rhône, Lyon's great park covers more than a hundred hectares round
      a boating lake. It includes a botanical garden with tall iron glasshouses, rose gardens with
      thousands of bushes, and a small zoo where giraffes graze on an imitation savannah, all
      without charge. The name comes from a legend that a golden head of Christ lies buried
      somewhere in the grounds.
    highlights:
      - The free zoo
      - The rose gardens in May and June
      - The gilded gates on the Rhône side
    tips:
      - The zoo and botanical garden close hours before the park does.
  - id: lyon-fine-arts-museum
    name: Museum of Fine Arts of Lyon
    localName: Musée des Beaux-Arts de Lyon
    category: museums
    kind: gallery
    lat: 45.7669
    lon: 4.8336
    address: '20 Place des Terreaux'
    visitMinutes: 110
    popularity: 4
    paid: true
    price: 8
    hours: 'Mo,We,Th,Sa,Su 10:00-18:00; Fr 10:30-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://www.mba-lyon.fr
    description: >-
      A seventeenth-century convent for noblewomen houses one of the richest collections in France
      outside Paris, seldom crowded. Its seventy rooms run from Egyptian temple gates through
      Veronese, Rubens and Poussin to Gauguin, Matisse and Bacon, and the former chapel is full of
      sculpture. The cloister garden, with bronzes by Rodin among the trees, is free to enter and a
      favourite place for a sandwich.
    highlights:
      - The cloister garden
      - The Egyptian gates from Medamud
      - The Impressionist rooms
    tips:
      - Some rooms close over lunchtime.
    wikidata: Q511
  - id: lyon-place-des-terreaux
    name: Place des Terreaux
    category: architecture
    kind: fountain
    lat: 45.7675
    lon: 4.8335
    address: Place des Terreaux
    visitMinutes: 20
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The ornate seventeenth-century town hall and the fine arts museum form two sides of this
      square at the foot of the Croix-Rousse. Its centrepiece is a lead fountain by Bartholdi,
      sculptor of the Statue of Liberty, in which a woman drives four plunging horses. It was
      designed for Bordeaux, which found it too dear. Behind the town hall is the opera house,
      topped by Jean Nouvel's glass barrel vault.
    highlights:
      - The Bartholdi Fountain
      - The town hall front
    tips:
      - Expect barriers and huge crowds during the Festival of Lights, around 8 December.
    wikidata: Q1506
  - id: lyon-place-bellecour
    name: Place Bellecour
    category: history
    kind: square
    lat: 45.7575
    lon: 4.8322
    address: Place Bellecour
    visitMinutes: 20
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Six hectares of red gravel between the Rhône and the Saône make one of the largest open
      squares in Europe, and the point from which distances to Lyon are measured. Locals arrange to
      meet under the tail of Louis XIV's bronze horse. In the south-west corner, a statue shows the
      Lyon-born aviator Saint-Exupéry with his Little Prince. The main shopping streets of the
      Presqu'île run north and south from here.
    highlights:
      - The view up to Fourvière
      - The equestrian statue of Louis XIV
    tips:
      - The tourist office is on the south side.
    wikidata: Q614
  - id: lyon-confluences-museum
    name: Musée des Confluences
    category: museums
    kind: science
    lat: 45.7327
    lon: 4.8181
    address: '86 Quai Perrache'
    visitMinutes: 135
    popularity: 4
    paid: true
    price: 12
    hours: 'Tu-Su 10:30-18:30; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.museedesconfluences.fr
    description: >-
      On the spit where the Saône flows into the Rhône stands a jagged cloud of steel and glass,
      opened in 2014. The museum inside mixes natural history with anthropology to ask where we
      come from, how societies work and what people believe about death. Meteorites, a dinosaur, a
      mammoth and samurai armour are lit like stage sets. Afterwards, walk through the garden to
      the point where the two rivers meet.
    highlights:
      - The Camarasaurus skeleton
      - The glass funnel in the entrance hall
      - The meeting of the rivers
    tips:
      - Tram T1 stops at the door.
  - id: lyon-lumiere-museum
    name: Lumière Museum
    localName: Musée Lumière
    aliases: [Institut Lumière]
    category: museums
    kind: museum
    lat: 45.7451
    lon: 4.8706
    address: '25 Rue du Premier-Film'
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 9.5
    hours: 'Tu-Su 10:00-18:30; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://www.institut-lumiere.org
    description: >-
      In March 1895 Louis Lumière pointed his new Cinématographe at the workers leaving the family
      factory, on what is now called the Street of the First Film. The family's showy Art Nouveau
      villa displays the machine, its forerunners and the brothers' early colour photographs. Best
      of all are the films themselves, each under a minute long, shot by operators whom they sent
      round the world. The factory shed survives across the garden.
    highlights:
      - The original Cinématographe
      - The Autochrome colour plates
    tips:
      - Take metro D to Monplaisir-Lumière.
  - id: lyon-cinema-and-miniature-museum
    name: Cinema and Miniature Museum
    localName: Musée Cinéma et Miniature
    category: family
    kind: museum
    lat: 45.7619
    lon: 4.8274
    address: '60 Rue Saint-Jean'
    visitMinutes: 80
    popularity: 3
    paid: true
    price: 19
    hours: 'Mo-Su 10:00-18:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://www.museeminiatureetcinema.fr
    description: >-
      A sixteenth-century house in the old town holds two unrelated collections. Most floors show
      original props, costumes, masks and mechanical creatures from Hollywood films, with
      explanations of how effects were done before computers. The rest is given to tiny, uncannily
      realistic rooms by the miniaturist Dan Ohlmann and others: a restaurant, a prison, a
      dormitory, each complete with dust and worn paint. It works well for older children.
    highlights:
      - The animatronic Alien Queen
      - Ohlmann's miniature interiors
    tips:
      - Some of the horror props may frighten young children.
  - id: lyon-rue-merciere
    name: Rue Mercière
    category: food
    kind: restaurants
    lat: 45.7620
    lon: 4.8320
    wide: true
    address: Rue Mercière
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Mo-Su 18:30-23:30'
    evening: true
    stepFree: partial
    description: >-
      The street of Lyon's Renaissance printers is now an unbroken run of restaurants, their tables
      almost meeting across the cobbles. Several are bouchons, the city's traditional eating
      houses, with checked cloths and Beaujolais served in thick-bottomed bottles. Expect salad
      with bacon and poached egg, pike quenelles in crayfish sauce and a good deal of offal.
      Quality varies, so compare menus here and on nearby Rue des Marronniers.
    highlights:
      - Quenelle de brochet
      - Cervelle de canut, a herbed fresh cheese
    tips:
      - Book for dinner, and look for the Bouchons Lyonnais label.
  - id: lyon-rhone-banks
    name: Banks of the Rhône
    localName: Berges du Rhône
    category: nightlife
    kind: boat
    lat: 45.7590
    lon: 4.8410
    wide: true
    address: Quai Victor Augagneur
    visitMinutes: 105
    popularity: 3
    paid: false
    hours: 'Mo-Su 17:00-01:00'
    evening: true
    stepFree: partial
    description: >-
      Car parks along the left bank were cleared in 2007 to make five kilometres of paths, lawns
      and steps. Between the Guillotière and Lafayette bridges, a line of moored barges serve as
      bars, with deckchairs on the quay and dancing below deck later on. Students bring their own
      bottles to the terraces nearby. Across the water, the long front of the Hôtel-Dieu and the
      basilica above it are floodlit.
    highlights:
      - A drink on a barge
      - The Hôtel-Dieu at night
    tips:
      - It is liveliest from May to September and quiet in winter.
